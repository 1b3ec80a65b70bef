import { Section } from "@jackdaw/app/src/common/components/Section";
import { View } from "react-native";
import { Text } from "react-native-paper";
import { TALLEST_BAR, useStylesInsights } from "../styles/useStylesInsights";

interface Bar {
  value: number;
  /** What a screen reader says for the bar. */
  description: string;
  above?: string;
  below?: string;
  isMarked: boolean;
}

interface BarChartProps {
  title: string;
  caption?: string;
  bars: Bar[];
}

/** A label may be wider than its bar, so it grows with the system's text size only this far. */
const MAX_LABEL_SCALE = 1.2;

const BarLabel = ({ children }: { children?: string }) => (
  <Text
    variant="labelSmall"
    maxFontSizeMultiplier={MAX_LABEL_SCALE}
    style={useStylesInsights().barLabel}
  >
    {children}
  </Text>
);

export const BarChart = ({ title, caption, bars }: BarChartProps) => {
  const styles = useStylesInsights();
  const largest = Math.max(1, ...bars.map(({ value }) => value));

  return (
    <Section title={title}>
      <View style={styles.chart}>
        {caption !== undefined && <Text variant="bodyMedium">{caption}</Text>}
        <View role="list" aria-label={title} style={styles.bars}>
          {bars.map(({ value, description, above, below, isMarked }) => (
            <View
              key={description}
              accessible
              role="listitem"
              aria-label={description}
              style={styles.column}
            >
              <BarLabel>{above}</BarLabel>
              <View
                style={[
                  styles.bar,
                  !isMarked && styles.faint,
                  { height: (value / largest) * TALLEST_BAR },
                ]}
              />
              <BarLabel>{below}</BarLabel>
            </View>
          ))}
        </View>
      </View>
    </Section>
  );
};
