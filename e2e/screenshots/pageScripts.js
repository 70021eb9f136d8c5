// These functions run inside the page.

/** Imitates the system's text size setting, which a browser lacks. Icons keep their size. */
const scaleText = scale => {
  const sizes = [...document.querySelectorAll('[dir="auto"], input, textarea')]
    .map(element => ({ element, style: getComputedStyle(element) }))
    .filter(({ style }) => !style.fontFamily.includes('MaterialDesignIcons'))
    .map(({ element, style }) => [
      element,
      parseFloat(style.fontSize),
      parseFloat(style.lineHeight),
    ]);
  for (const [element, fontSize, lineHeight] of sizes) {
    element.style.fontSize = `${fontSize * scale}px`;
    element.style.lineHeight = `${lineHeight * scale}px`;
  }
};

/** Describes each focusable control that lacks a role or an accessible name. */
const findUnlabelledControls = () => {
  const hasRole = element =>
    element.matches('[role], a, button, input, textarea, video');
  // Icon glyphs are private-use characters, which a screen reader cannot speak.
  const hasName = element =>
    /[\p{L}\p{N}]/u.test(
      element.getAttribute('aria-label') ?? element.textContent,
    );
  return (
    [...document.querySelectorAll('[tabindex="0"], a, button, input, textarea')]
      .filter(
        element =>
          element.checkVisibility() && !element.closest('[aria-hidden="true"]'),
      )
      // React Native Web's Modal adds empty focus traps.
      .filter(
        element => !element.matches('[role="none"], [role="presentation"]'),
      )
      .filter(element => !hasRole(element) || !hasName(element))
      .map(
        element =>
          `Control without a role or label: ${element.outerHTML.replace(/ (class|style)=".*?"/g, '').slice(0, 200)}`,
      )
  );
};

module.exports = { findUnlabelledControls, scaleText };
