import {Fragment, useId, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, useWindowDimensions} from 'react-native';
import Svg, {
  Defs,
  Line,
  LinearGradient,
  Rect,
  Stop,
  Text as SvgText,
} from 'react-native-svg';

import {colors, gradients, spacing} from '../../constants/theme';
import {fillHourGaps} from '../../tools/events/fillHourGaps';
import {useFormat} from '../../tools/i18n/useFormat';
import {Card, Text, useGutter, useTextStyle} from '../common';

const BASELINE_Y = 116;
const MAX_BAR_HEIGHT = 96;
const LABEL_HEIGHT = 17;
const BAR_GAP = 8;
const MAX_SLOT_WIDTH = 104;
const MAX_BAR_WIDTH = 56;
const CHARACTER_WIDTH = 8.5;
const CARD_INSET = spacing.md + 1;

const ChartLabel = ({color = 'textMuted', ...props}) => {
  const {fontSize, fontFamily} = useTextStyle('chartLabel');
  return (
    <SvgText
      fill={colors[color]}
      fontSize={fontSize}
      fontFamily={fontFamily}
      textAnchor="middle"
      {...props}
    />
  );
};

/** Bars of uploads per hour in `timeZone`; many hours scroll sideways. */
const UploadsChart = ({uploadsPerHour, timeZone}) => {
  const {t} = useTranslation('events');
  const {formatDate, formatNumber, formatTime} = useFormat();
  const availableWidth =
    useWindowDimensions().width - 2 * (useGutter() + CARD_INSET);
  const scrollRef = useRef(null);
  const gradientId = useId();

  if (uploadsPerHour.length === 0) {
    return (
      <Card style={styles.empty}>
        <Text color="textMuted" align="center">
          {t('overview.noUploads')}
        </Text>
      </Card>
    );
  }

  const bars = fillHourGaps(uploadsPerHour).map(bar => ({
    ...bar,
    hour: formatTime(bar.time, timeZone),
    day: formatDate(bar.time, 'short', timeZone),
  }));
  const maxCount = Math.max(...bars.map(bar => bar.count));
  const hasSeveralDays = bars[0].day !== bars.at(-1).day;
  const labelWidth =
    Math.max(...bars.map(bar => bar.hour.length)) * CHARACTER_WIDTH;
  const slotWidth = Math.max(
    labelWidth,
    Math.min(MAX_SLOT_WIDTH, availableWidth / bars.length),
  );
  const barWidth = Math.min(MAX_BAR_WIDTH, slotWidth - BAR_GAP);
  const width = Math.max(availableWidth, slotWidth * bars.length);
  const startX = (width - slotWidth * bars.length) / 2;
  const height = BASELINE_Y + LABEL_HEIGHT * (hasSeveralDays ? 2 : 1) + 4;
  const description = bars
    .filter(bar => bar.count > 0)
    .map(({hour, count}) => `${hour}: ${t('common:photoCount', {count})}`)
    .join(', ');

  const renderBar = ({time, count, hour, day}, index) => {
    const centerX = startX + (index + 0.5) * slotWidth;
    const barHeight = Math.max(2, (count / maxCount) * MAX_BAR_HEIGHT);
    const gradientName = index === bars.length - 1 ? 'chartHighlight' : 'chart';
    return (
      <Fragment key={time}>
        <Rect
          x={centerX - barWidth / 2}
          y={BASELINE_Y - barHeight}
          width={barWidth}
          height={barHeight}
          rx={Math.min(4, barHeight / 2)}
          fill={`url(#${gradientId}${gradientName})`}
        />
        <ChartLabel
          x={centerX}
          y={BASELINE_Y - barHeight - 5}
          color="textSecondary">
          {formatNumber(count)}
        </ChartLabel>
        <ChartLabel x={centerX} y={BASELINE_Y + LABEL_HEIGHT}>
          {hour}
        </ChartLabel>
        {hasSeveralDays && day !== bars[index - 1]?.day && (
          <ChartLabel x={centerX} y={BASELINE_Y + 2 * LABEL_HEIGHT}>
            {day}
          </ChartLabel>
        )}
      </Fragment>
    );
  };

  return (
    <Card accessible role="img" aria-label={description} style={styles.card}>
      <ScrollView
        ref={scrollRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        onContentSizeChange={() =>
          scrollRef.current.scrollToEnd({animated: false})
        }>
        <Svg width={width} height={height}>
          <Defs>
            {['chart', 'chartHighlight'].map(name => (
              <LinearGradient key={name} id={gradientId + name} x2="0" y2="1">
                <Stop offset="0" stopColor={gradients[name][0]} />
                <Stop offset="1" stopColor={gradients[name][1]} />
              </LinearGradient>
            ))}
          </Defs>
          <Line
            x2={width}
            y1={BASELINE_Y}
            y2={BASELINE_Y}
            stroke={colors.border}
          />
          {bars.map(renderBar)}
        </Svg>
      </ScrollView>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {padding: spacing.md},
  empty: {paddingVertical: spacing.xxl},
});

export default UploadsChart;
