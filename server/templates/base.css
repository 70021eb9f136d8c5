:root {
  --primary: #143f45;
  --tint: #e6f0f1;
  --gold: #d4af37;
  --canvas: #f8f9fb;
  --card: #ffffff;
  --divider: #e5e7eb;
  --input-border: #858c99;
  --text: #1a1a1a;
  --secondary-text: #5b6270;
  --error: #b91c1c;
  --success: #065f46;
  --success-fill: #d1fae5;
}
* { box-sizing: border-box; }
body {
  margin: 0;
  background: var(--canvas);
  color: var(--text);
  font: 500 1rem/1.5 Montserrat, system-ui, sans-serif;
  overflow-wrap: anywhere;
}
header { background: var(--primary); }
.brand, main, footer { max-width: 40rem; margin: 0 auto; padding: 1rem; }
.brand { display: flex; gap: 0.75rem; align-items: center; color: var(--card); font-size: 1.25rem; letter-spacing: 0.25em; }
.brand svg { fill: none; stroke: var(--gold); stroke-width: 1.5; stroke-linejoin: round; stroke-linecap: round; }
footer { padding-bottom: 2rem; color: var(--secondary-text); font-size: 0.75rem; text-align: center; }
h1, h2 { font-weight: 600; line-height: 1.2; }
h1 { margin: 1rem 0 0.5rem; font-size: 1.5rem; }
h2 { margin: 1.5rem 0 0.5rem; font-size: 1.125rem; }
a { color: var(--primary); }
.card { margin: 1rem 0; padding: 1rem; border-radius: 14px; background: var(--card); box-shadow: 0 2px 6px #0000000f; }
.card > :first-child { margin-top: 0; }
.card > :last-child { margin-bottom: 0; }
.secondary { color: var(--secondary-text); font-size: 0.875rem; font-weight: 500; }
.error { color: var(--error); }
.button {
  display: block;
  width: 100%;
  margin: 1rem 0;
  padding: 0.875rem 1rem;
  border: 0;
  border-radius: 12px;
  background: var(--primary);
  color: var(--card);
  font: inherit;
  font-weight: 600;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}
.button:active { opacity: 0.8; }
.button.danger { background: var(--error); }
label { display: block; margin: 1rem 0 0.25rem; font-size: 0.875rem; font-weight: 600; }
input { width: 100%; padding: 0.75rem; border: 1px solid var(--input-border); border-radius: 10px; font: inherit; }
