import type { ReactElement } from 'react';

import type { ArticleId } from '@/lib/features/glossary/term-ids';

import { BirthWindowFigure } from './BirthWindowFigure';
import { ExampleChartFigure } from './ExampleChartFigure';
import { ZodiacOffsetFigure } from './ZodiacOffsetFigure';

export function ArticleFigure({ id }: { id: ArticleId }): ReactElement | null {
  switch (id) {
    case 'reading-the-diamond':
      return <ExampleChartFigure chartStyle="north" />;
    case 'south-indian-chart':
      return <ExampleChartFigure chartStyle="south" />;
    case 'sidereal-and-western':
      return <ZodiacOffsetFigure />;
    case 'why-birth-time-matters':
      return <BirthWindowFigure />;
    default:
      return null;
  }
}
