:root {
  color-scheme: light dark;
  --ground: light-dark(#e8eaec, #08090b);
  --surface: light-dark(#fff, #181b1f);
  --line: light-dark(#d3d7db, #343a41);
  --muted: light-dark(#555d66, #a3abb5);
  --accent: light-dark(#0b5566, #7ccfde);
  font:
    14px/1.45 system-ui,
    Roboto,
    sans-serif;
}
body {
  display: flex;
  gap: 24px;
  box-sizing: border-box;
  height: 100vh;
  margin: 0;
  padding: 20px;
  background: var(--ground);
}
iframe {
  flex: none;
  width: 375px;
  height: min(812px, 100vh - 60px);
  border: 10px solid #15171a;
  border-radius: 36px;
  background: var(--surface);
}
main {
  display: grid;
  flex: 1;
  grid-template-columns: minmax(340px, 2fr) minmax(260px, 1fr);
  gap: 24px;
}
main > div {
  overflow-y: auto;
}
h2 {
  margin: 16px 0 8px;
  font-size: 15px;
}
h3,
p {
  margin: 0;
  font-size: inherit;
  overflow-wrap: anywhere;
}
p,
small {
  color: var(--muted);
  white-space: pre-line;
}
a {
  color: var(--accent);
}
article {
  display: flex;
  flex-wrap: wrap;
  gap: 6px 8px;
  margin-bottom: 8px;
  padding: 12px 14px;
  border-radius: 10px;
  background: var(--surface);
}
article > :is(h3, p, small, output, form:has(label)) {
  width: 100%;
}
article img {
  max-width: 100%;
  max-height: 240px;
}
mark {
  margin-left: 8px;
  padding: 2px 8px;
  border-radius: 6px;
  background: var(--ground);
  color: var(--accent);
  font-size: 12px;
}
nav,
form {
  display: flex;
  flex-wrap: wrap;
  align-items: end;
  gap: 6px;
}
nav {
  margin-bottom: 10px;
}
label {
  display: grid;
  color: var(--muted);
  font-size: 12px;
}
input,
select,
button {
  box-sizing: border-box;
  height: 32px;
  padding: 0 10px;
  border: 1px solid var(--line);
  border-radius: 6px;
  background: var(--surface);
  font:
    13px system-ui,
    Roboto,
    sans-serif;
}
input[type='number'] {
  width: 96px;
}
button {
  color: var(--accent);
  font-weight: 600;
  cursor: pointer;
}
button[aria-pressed='true'] {
  background: var(--accent);
  color: var(--surface);
}
output:empty {
  display: none;
}
