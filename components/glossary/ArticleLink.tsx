import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useCloseModalLayers } from '@/components/ui/use-close-modal-layers';
import type { ArticleId } from '@/lib/features/glossary/term-ids';

import { openArticle } from './open-article';

interface Props {
  article: ArticleId;
  label: string;
}

/** Opens an article, after closing every sheet that encloses the link. */
export function ArticleLink({ article, label }: Props): ReactElement {
  const closeModalLayers = useCloseModalLayers();
  return (
    <Pressable
      role="button"
      onPress={() => {
        closeModalLayers();
        openArticle(article);
      }}
      className="min-h-target max-w-full flex-row items-center gap-1.5 self-start active:opacity-60"
    >
      <Text variant="label" className="shrink pt-[2px] text-accent">
        {label}
      </Text>
      <Icon name="arrow-forward-outline" size={16} />
    </Pressable>
  );
}
