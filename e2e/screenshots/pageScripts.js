// These functions run inside the page.

/** Sets the text size that dev/preview/reactNative.js applies. */
const setFontScale = fontScale => {
  window.shilaFontScale = fontScale;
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

module.exports = { findUnlabelledControls, setFontScale };
