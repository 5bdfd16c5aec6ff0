// Hermes lacks these APIs. Removing them makes code that uses one fail in tests, not on a phone.
Reflect.deleteProperty(Array.prototype, "toSorted");
Reflect.deleteProperty(Intl.NumberFormat.prototype, "formatToParts");
