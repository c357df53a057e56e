import type { ReactElement } from 'react';

import { QueryPlaceholder, type QueryPlaceholderProps } from './QueryPlaceholder';
import { Screen } from './Screen';
import { ScreenHeader } from './ScreenHeader';

interface PlaceholderScreenProps extends QueryPlaceholderProps {
  title: string;
}

/** Replaces a screen whose own header needs the data of `query`. Other screens use `QueryContent`. */
export function PlaceholderScreen({
  title,
  query,
  skeleton,
}: PlaceholderScreenProps): ReactElement {
  return (
    <Screen header={<ScreenHeader title={title} />}>
      <QueryPlaceholder query={query} skeleton={skeleton} />
    </Screen>
  );
}
