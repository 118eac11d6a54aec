/** The app's palette and measures, for the pages that work without it. */
export const STYLES = `
@font-face { font-family: Montserrat; font-weight: 700; font-display: swap; src: url(heading-font.ttf); }
:root {
  color-scheme: light dark;
  --canvas: #F5F5F7; --card: #FFFFFF; --text: #1A1A1A; --muted: #6B6B6B; --outline: #8A8A8E;
  --accent: #D97706; --accent-text: #B45309; --error: #D32F2F; --shadow: 0 2px 8px #0000000F;
}
@media (prefers-color-scheme: dark) {
  :root {
    --canvas: #121212; --card: #1A1A1A; --text: #ECEDEE; --muted: #9BA1A6; --outline: #73787D;
    --accent-text: #F5A133; --error: #FF7B72; --shadow: 0 0 0 1px #2A2A2A;
  }
}
* { box-sizing: border-box; }
body {
  max-width: 560px; margin: 0 auto; padding: 24px 16px; overflow-wrap: anywhere;
  background: var(--canvas); color: var(--text); font: 1rem/1.45 system-ui, sans-serif;
}
header, h1, h2, button { font-family: Montserrat, system-ui, sans-serif; font-weight: 700; }
header { color: var(--accent-text); font-size: .875rem; }
h1 { margin: 4px 0 16px; font-size: 1.5rem; line-height: 1.3; }
h2 { margin: 0 0 4px; font-size: 1rem; }
p { margin: 0; }
p + p { margin-top: 8px; }
section, form {
  margin-bottom: 12px; padding: 16px; border-radius: 16px;
  background: var(--card); box-shadow: var(--shadow);
}
section { border-left: 3px solid var(--accent); }
label { display: block; margin-bottom: 4px; font-size: .875rem; font-weight: 600; }
input {
  width: 100%; min-height: 48px; padding: 0 12px; border: 1px solid var(--outline);
  border-radius: 8px; background: none; color: inherit; font: inherit;
}
input[aria-invalid=true] { border: 2px solid var(--error); }
.field { margin-bottom: 16px; }
.error { margin-top: 4px; color: var(--error); font-size: .875rem; }
form > .error { margin: 0 0 12px; }
button {
  width: 100%; min-height: 52px; border: 0; border-radius: 8px; cursor: pointer;
  background: #B45309; color: #FFFFFF; font-size: 1rem;
}
button.danger { background: #D32F2F; }
button:active { transform: scale(.97); }
:focus-visible { outline: 2px solid var(--accent); outline-offset: 2px; }
a { display: inline-flex; align-items: center; min-height: 44px; color: var(--accent-text); }
footer { display: flex; justify-content: center; gap: 24px; font-size: .875rem; }
footer a { color: var(--muted); }
`;
