import { test as baseTest, expect } from "@playwright/test";

/** Playwright's `test`, which also fails on a request to another origin or on any error or warning. */
export const test = baseTest.extend({
  page: async ({ page, context, baseURL }, runTest) => {
    const violations: string[] = [];
    const isExternal = (url: URL) => url.host !== new URL("/", baseURL).host;
    // The request is aborted, so a failing test sends nothing either.
    await context.route(isExternal, (route) => {
      violations.push(`Request to another origin: ${route.request().url()}`);
      return route.abort();
    });
    await context.routeWebSocket(isExternal, (socket) => {
      violations.push(`WebSocket to another origin: ${socket.url()}`);
      return socket.close();
    });
    page.on("pageerror", (error) => violations.push(`Page error: ${error.message}`));
    page.on("console", (message) => {
      const type = message.type();
      if (type === "error" || type === "warning")
        violations.push(`Console ${type}: ${message.text()}`);
    });

    await runTest(page);

    expect(violations).toEqual([]);
  },
});
