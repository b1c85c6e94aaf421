import { translator } from "../translator";

export const say = translator.getFixedT(null, "verdict");

export function capitalised(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Short facts in a row, without the ones that are not known. */
export function dotted(facts: readonly (string | null)[]): string {
  return facts.filter((fact) => fact !== null).join(" · ");
}
