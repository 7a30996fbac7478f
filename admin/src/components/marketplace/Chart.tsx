import type { ReactNode } from 'react';
import { Bar, CartesianGrid, ComposedChart, Line, Tooltip, XAxis, YAxis } from 'recharts';

import { formatNumber } from '@/lib/format';
import { Card } from '../ui/Card';

const AXIS_PROPS = {
  axisLine: false,
  tickLine: false,
  tick: { fill: 'var(--color-muted)', fontSize: 12 },
};
const TOOLTIP_STYLE = {
  background: 'var(--color-card)',
  borderColor: 'var(--color-border)',
  borderRadius: 12,
};

interface ChartSeries<Point> {
  name: string;
  color: 'primary' | 'success' | 'warning' | 'progress';
  getValue: (point: Point) => number;
}

interface ChartProps<Point> {
  title: string;
  kind: 'bar' | 'line';
  points: Point[];
  series: ChartSeries<Point>[];
  formatValue?: (value: number) => string;
}

/** A card with a chart, and the same values as a list for screen readers. */
export function Chart<Point extends { label: string }>({
  title,
  kind,
  points,
  series,
  formatValue = formatNumber,
}: ChartProps<Point>): ReactNode {
  const isEmpty = series.every(({ getValue }) => points.every((point) => getValue(point) === 0));
  if (isEmpty) {
    return (
      <Card title={title}>
        <p className="grid h-56 place-items-center rounded-xl bg-page text-muted">
          None in this period.
        </p>
      </Card>
    );
  }

  return (
    <Card title={title} action={series.length > 1 && <Legend series={series} />}>
      <div aria-hidden>
        <ComposedChart
          responsive
          accessibilityLayer={false}
          data={points}
          margin={{ top: 8, right: 20 }}
          barGap={2}
          className="h-56 w-full"
        >
          <CartesianGrid vertical={false} stroke="var(--color-border)" />
          <XAxis
            dataKey="label"
            interval="equidistantPreserveEnd"
            minTickGap={12}
            {...AXIS_PROPS}
          />
          <YAxis
            width="auto"
            niceTicks="snap125"
            allowDecimals={false}
            tickFormatter={(value: number) => formatValue(value).replace('.00', '')}
            {...AXIS_PROPS}
          />
          <Tooltip
            separator=": "
            contentStyle={TOOLTIP_STYLE}
            formatter={(value) => formatValue(Number(value))}
          />
          {series.map(({ name, color, getValue }) => {
            const props = { name, dataKey: getValue, isAnimationActive: false };
            return kind === 'bar' ? (
              <Bar
                key={name}
                fill={getCssColor(color)}
                radius={[3, 3, 0, 0]}
                maxBarSize={40}
                {...props}
              />
            ) : (
              <Line
                key={name}
                stroke={getCssColor(color)}
                strokeWidth={2}
                dot={points.length === 1}
                {...props}
              />
            );
          })}
        </ComposedChart>
      </div>
      <ul className="sr-only">
        {points.map((point) => (
          <li key={point.label}>
            {`${point.label}: ${series.map(({ name, getValue }) => `${name} ${formatValue(getValue(point))}`).join(', ')}`}
          </li>
        ))}
      </ul>
    </Card>
  );
}

function Legend<Point>({ series }: { series: ChartSeries<Point>[] }): ReactNode {
  return (
    <div aria-hidden className="flex flex-wrap gap-x-4 text-xs text-muted">
      {series.map(({ name, color }) => (
        <span key={name} className="flex items-center gap-1.5">
          <span className="size-2.5 rounded-full" style={{ background: getCssColor(color) }} />
          {name}
        </span>
      ))}
    </div>
  );
}

function getCssColor(color: string): string {
  return `var(--color-${color})`;
}
