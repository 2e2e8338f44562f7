import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Disclosure } from '@/components/ui/Disclosure';
import { LabeledValue } from '@/components/ui/LabeledValue';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import type { Exchange } from '@/lib/features/chat/exchange-repository';

import { OutgoingSection } from './OutgoingSection';

interface Props {
  exchange: Exchange;
  onSend: () => void;
  onCancel: () => void;
}

/** Shows every field of `exchange.request`, the object that Send passes to the chat service. */
export function ReviewSheet({ exchange, onSend, onCancel }: Props): ReactElement {
  const { t } = useTranslation('chat');
  const { conversationId, provider, model, text, chartContext, history } = exchange.request;
  const { profile } = exchange;
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <ConfirmSheet
      title={t('review.title')}
      confirmLabel={t('review.send')}
      onConfirm={onSend}
      onCancel={onCancel}
    >
      <View className="gap-1">
        <LabeledValue label={t('review.provider')} value={provider} />
        <LabeledValue label={t('review.model')} value={model} />
        {profile && (
          <LabeledValue
            label={t('review.chartOwner')}
            value={t('review.unsentName', { name: profile.name })}
          />
        )}
      </View>
      <Notice icon="shield-checkmark-outline" message={t('review.privacy')} />
      <OutgoingSection title={t('review.message')}>
        <Text>{text}</Text>
      </OutgoingSection>
      <Text variant="muted">{t(profile ? 'attach.caution' : 'review.noChart')}</Text>
      {profile && (
        <OutgoingSection title={t('review.chart')}>
          <Text>{chartContext}</Text>
        </OutgoingSection>
      )}
      {history && (
        <OutgoingSection title={t('review.history', { count: history.length })}>
          {history.map((message, index) => (
            <View key={index}>
              <Text variant="label">{t(`roles.${message.role}`)}</Text>
              <Text>{message.text}</Text>
            </View>
          ))}
        </OutgoingSection>
      )}
      <Disclosure label={t('review.details')} description={t('review.continuing')}>
        <Text variant="muted">{t('review.conversationId', { id: conversationId })}</Text>
      </Disclosure>
    </ConfirmSheet>
  );
}
