/** The footer: what each key does. */
export const Hints = ({ hints }: { hints: Record<string, string> }) => (
  <footer>
    {Object.entries(hints).map(([keys, meaning]) => (
      <span key={keys}>
        <kbd>{keys}</kbd>
        {meaning}
      </span>
    ))}
  </footer>
);
