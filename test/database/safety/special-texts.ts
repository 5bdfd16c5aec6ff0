/** Text that SQL, JSON, a regular expression, i18next or `String.replace` could interpret. */
export const SPECIAL_TEXTS = [
  "'; DROP TABLE transactions; --",
  "100% Zelkova",
  "%",
  "_",
  "{{count}}",
  "{{- name}} {{category}}",
  "$t(common.undo)",
  "$t(",
  "$& $1 $$ $`",
  '"]\\ (.*',
  "__proto__",
  "constructor",
  "Zelkova 👩‍👩‍👧🍕",
  "🍕",
  "مخبز النور",
  "\u202bמאפיית אור\u202c",
];

/** Text that C strings or UTF-8 cannot hold. */
export const MALFORMED_TEXTS = ["Zel\0kova", "\0", "Zelkova \ud83c", "\udf55"];
