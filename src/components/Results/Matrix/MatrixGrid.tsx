import { memo, type ReactElement } from 'react';
import Svg, { Rect } from 'react-native-svg';

import { getPlotPoint, RATINGS, type PlotSize } from './matrixLayout';
import { matrixCellColors } from '../../../theme';
import { getBand } from '../../../utils/scales';

const CELL_GAP = 3;
const CELL_RADIUS = 6;

export const MatrixGrid = memo(function MatrixGrid({ width, height }: PlotSize): ReactElement {
  const cellWidth = width / RATINGS.length - CELL_GAP;
  const cellHeight = height / RATINGS.length - CELL_GAP;

  function renderCell(likelihood: number, impact: number): ReactElement {
    const center = getPlotPoint(likelihood, impact, { width, height });
    return (
      <Rect
        key={`${likelihood},${impact}`}
        x={center.x - cellWidth / 2}
        y={center.y - cellHeight / 2}
        width={cellWidth}
        height={cellHeight}
        rx={CELL_RADIUS}
        fill={matrixCellColors[getBand(likelihood * impact)]}
      />
    );
  }

  return (
    <Svg aria-hidden width={width} height={height}>
      {RATINGS.flatMap((likelihood) => RATINGS.map((impact) => renderCell(likelihood, impact)))}
    </Svg>
  );
});
