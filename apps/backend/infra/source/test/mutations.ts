import fc from "fast-check";

const insertion = fc.oneof(
  fc.constantFrom("", "\n", ":", " ", "-", ".", "9", "999999999999999", "MM", "1e9", "NaN", "\0"),
  fc.string({ unit: "binary", maxLength: 6 }),
);

/** The text with a few stretches replaced, and sometimes cut short. */
export function mutationsOf(text) {
  const edit = fc.tuple(fc.nat(text.length), fc.nat(6), insertion);
  return fc
    .tuple(fc.array(edit, { minLength: 1, maxLength: 5 }), fc.nat(text.length * 4))
    .map(([edits, length]) =>
      edits
        .reduce((now, [at, cut, added]) => now.slice(0, at) + added + now.slice(at + cut), text)
        .slice(0, length),
    );
}
