import { findMonthNumber } from "@/lib/statement/month-names";
import type { Fragment } from "./measure-lines";

/** In text heights. */
const MIN_ICON_HEIGHT = 2.2;
const MAX_ICON_LENGTH = 3;
const ICON_WORD_PATTERN = /^[^\p{L}\d\p{Sc}+_~=\u2010-\u2015\u2212-]+$|^[^(]{0,2}\)$|^\(.{0,2}$/u;
const INITIALS_PATTERN = /^\p{L}{1,2}$/u;

/** Removes the stray characters that icons and avatars become, from fragments at one height. */
export function removeIcons(fragments: Fragment[]): Fragment[] {
  return fragments
    .filter((fragment, index) => !isIcon(fragment, fragments[index + 1]))
    .map((fragment) => ({ ...fragment, text: removeLeadingIcon(fragment) }));
}

function isIcon({ text, height }: Fragment, next: Fragment | undefined): boolean {
  if (text.length > MAX_ICON_LENGTH) return false;
  const isAvatar = INITIALS_PATTERN.test(text) && /^\p{L}{3}/u.test(next?.text ?? "");
  return isAvatar || height >= MIN_ICON_HEIGHT;
}

function removeLeadingIcon({ text, height }: Fragment): string {
  const [firstWord = "", ...otherWords] = text.split(" ");
  const rest = otherWords.join(" ");
  const precedesName = /^\p{L}{2}/u.test(rest);
  const isDay = /^\d+$/.test(firstWord) && findMonthNumber(otherWords[0] ?? "") !== null;
  const isTall = height >= MIN_ICON_HEIGHT && firstWord.length <= MAX_ICON_LENGTH && !isDay;
  const isInitial = /^\p{Lu}$/u.test(firstWord) && rest.startsWith(firstWord);
  const isIconWord = ICON_WORD_PATTERN.test(firstWord) || (precedesName && (isTall || isInitial));
  return isIconWord ? rest : text;
}
