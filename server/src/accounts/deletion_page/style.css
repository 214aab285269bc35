/* The app's design tokens, for a page that is served without the app. */
:root {
  --background: #0f0f13;
  --surface: #1c1c22;
  --surface-elevated: #2a2a35;
  --text: #ffffff;
  --muted: #a1a1aa;
  --primary: #c4f135;
  --link: #18a2fb;
  --error: #ff6b5e;
  color-scheme: dark;
}
* { box-sizing: border-box; }
body { max-width: 30rem; margin: 0 auto; padding: 16px; background: var(--background); color: var(--text); font: 1rem/1.5 system-ui, sans-serif; overflow-wrap: anywhere; }
header, .brand { display: flex; align-items: center; justify-content: space-between; gap: 12px; }
.brand { font-size: 1.25rem; font-weight: 800; }
.logo { display: grid; place-items: center; width: 2.5rem; height: 2.5rem; border-radius: 12px; background: var(--primary); color: var(--background); }
main { margin-top: 24px; padding: 24px; border-radius: 24px; background: var(--surface); }
h1 { margin: 0; font-size: 1.5rem; line-height: 1.25; }
p { margin: 12px 0 0; color: var(--muted); }
strong { color: var(--text); }
a { display: block; padding: 12px 0; color: var(--link); font-weight: 600; text-align: center; text-decoration: none; }
label { display: block; margin: 24px 0 8px; font-size: 0.875rem; font-weight: 600; }
input, button { width: 100%; min-height: 52px; padding: 0 16px; border: 0; border-radius: 12px; font: inherit; }
input { background: var(--surface-elevated); color: var(--text); }
button { margin-top: 8px; background: var(--primary); color: var(--background); font-weight: 700; cursor: pointer; }
button:active { opacity: 0.8; }
.destructive { background: var(--error); }
:focus-visible { outline: 2px solid var(--primary); outline-offset: 2px; }
#code { font-size: 1.5rem; font-weight: 800; letter-spacing: 0.3em; text-align: center; }
#error { margin: 8px 0; color: var(--error); font-size: 0.875rem; }
