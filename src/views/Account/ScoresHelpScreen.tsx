import type { ReactElement } from 'react';

import type { RiskBand } from '../../api/types';
import { HelpSection } from '../../components/Account/HelpSection';
import { ScaleRow } from '../../components/Account/ScaleRow';
import { Screen } from '../../components/Common/Screen';
import { ScreenHeader } from '../../components/Common/ScreenHeader';
import { ScreenScrollView } from '../../components/Common/ScreenScrollView';
import { bandColors } from '../../theme';
import {
  BAND_LABELS,
  BAND_MINIMUM_SCORES,
  BANDS,
  IMPACT_LEVELS,
  LIKELIHOOD_LEVELS,
  type ScaleLevel,
} from '../../utils/scales';

const BAND_RANGES: Record<RiskBand, string> = {
  low: '1 to 4.9',
  medium: '5 to 9.9',
  high: '10 to 16.9',
  extreme: '17 to 25',
};

function renderLevel({ value, label, definition }: ScaleLevel): ReactElement {
  return <ScaleRow key={value} marker={String(value)} label={label} definition={definition} />;
}

export function ScoresHelpScreen(): ReactElement {
  return (
    <Screen header={<ScreenHeader title="How scores work" />}>
      <ScreenScrollView>
        <HelpSection
          icon="grid"
          title="Score"
          text="The team’s average likelihood times its average impact, from 1 to 25. Only people who marked the risk relevant count towards it."
        >
          {BANDS.map((band) => (
            <ScaleRow
              key={band}
              marker={`${BAND_MINIMUM_SCORES[band]}+`}
              markerColor={bandColors[band]}
              label={BAND_LABELS[band]}
              definition={BAND_RANGES[band]}
            />
          ))}
        </HelpSection>
        <HelpSection icon="percent" title="Likelihood" text="How likely is it to happen?">
          {LIKELIHOOD_LEVELS.map(renderLevel)}
        </HelpSection>
        <HelpSection icon="zap" title="Impact" text="How bad would it be if it did?">
          {IMPACT_LEVELS.map(renderLevel)}
        </HelpSection>
        <HelpSection
          icon="users"
          title="Relevance"
          text="The share of submissions that marked the risk relevant. When two risks have the same score, the more relevant one ranks higher."
        />
        <HelpSection
          icon="git-branch"
          title="Spread and consensus"
          text="Spread shows how far apart people’s own scores are (their standard deviation). Above 5, the risk is marked “Low consensus”: it is worth a conversation."
        />
        <HelpSection
          icon="clock"
          title="When figures appear"
          text="Progress is instant. To keep ratings private, figures update with every third submission, once everyone has submitted, and when the round closes. Until it closes, a risk needs two raters to get a score."
        />
      </ScreenScrollView>
    </Screen>
  );
}
