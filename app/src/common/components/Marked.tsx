import { highlight } from "@jackdaw/common/search/highlight";
import { Text } from "react-native";
import { makeStyles } from "../theme/makeStyles";

interface MarkedProps {
  text: string;
  query: string;
  /** Which of the matches stands out from the others. */
  current?: number;
}

/** The inside of a `Text`, with the query's matches highlighted. */
export const Marked = ({ text, query, current = -1 }: MarkedProps) => {
  const styles = useStyles();
  const runs = highlight(text, query);
  const currentRun = runs.filter(({ isMatch }) => isMatch)[current];

  return runs.map((run, index) =>
    run.isMatch ? (
      <Text
        key={index}
        testID="match"
        id={run === currentRun ? "current-match" : undefined}
        style={[styles.match, run === currentRun && styles.current]}
      >
        {run.text}
      </Text>
    ) : (
      run.text
    ),
  );
};

const useStyles = makeStyles((palette) => ({
  match: {
    backgroundColor: palette.tint,
    color: palette.onTint,
    fontWeight: "700",
  },
  current: { backgroundColor: palette.primary, color: palette.onPrimary },
}));
