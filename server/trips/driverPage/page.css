/* The app's colours, with the phone's own font, so that the page stays a few kilobytes. */
:root {
  color-scheme: light dark;
  --background: #fff;
  --card: #f5f5f5;
  --text: #000;
  --muted: #666;
  --primary: #696a8f;
  --on-primary: #fff;
  --tint: #e8e8f0;
  --on-tint: #4a4a6a;
  --good: #2e7d32;
  --amber: #b45309;
  --red: #c62828;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #121212;
    --card: #1e1e1e;
    --text: #fff;
    --muted: #b0b0b0;
    --primary: #a9aad0;
    --on-primary: #121212;
    --tint: #2a2a3f;
    --on-tint: #a9aad0;
    --good: #81c784;
    --amber: #ffb74d;
    --red: #ef9a9a;
  }
}

/* Fetched only by a browser with no Hindi letters of its own. */
@font-face {
  font-family: Hindi;
  src: url('hindi.ttf');
  unicode-range: U+900-97F;
}

body.lacks-hindi {
  font-family: Hindi, system-ui, sans-serif;
}

body {
  max-width: 30rem;
  margin: 0 auto;
  padding: 12px 16px 24px;
  background: var(--background);
  color: var(--text);
  font:
    1rem/1.5 system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

h1,
h2,
p {
  margin: 0;
}

h1 {
  font-size: 1.375rem;
}

h2 {
  font-size: 1.125rem;
}

main,
section {
  display: grid;
  gap: 12px;
}

section {
  gap: 8px;
  padding: 16px;
  border-radius: 12px;
  background: var(--card);
}

header,
.row {
  display: grid;
  grid-template-columns: 1fr auto;
  align-items: center;
  gap: 8px;
}

button {
  min-height: 52px;
  padding: 8px 16px;
  border: 0;
  border-radius: 26px;
  background: var(--tint);
  color: var(--on-tint);
  font: inherit;
  font-weight: bold;
  cursor: pointer;
}

button.main {
  background: var(--primary);
  color: var(--on-primary);
  font-size: 1.25rem;
}

button:active,
button:disabled {
  opacity: 0.6;
}

.muted {
  color: var(--muted);
}

.good {
  color: var(--good);
}

.amber {
  color: var(--amber);
}

.red {
  color: var(--red);
}
