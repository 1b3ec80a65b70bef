interface Schema<Value> {
  parse: (input: unknown) => Value;
}

/** Reads JSON that came from outside. Missing, broken and ill-fitting input all give null. */
export const parseJson = <Value>(
  schema: Schema<Value>,
  json: string | null,
): Value | null => {
  if (json === null) return null;
  try {
    return schema.parse(JSON.parse(json));
  } catch {
    return null;
  }
};
