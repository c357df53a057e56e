:root {
  --panel: #05222f;
  --screen: #0a3649;
  --card: #0a455e;
  --primary: #33baba;
  --secondary-text: #b0c4de;
  color-scheme: dark;
}
* {
  box-sizing: border-box;
  margin: 0;
}
body {
  display: grid;
  grid-template-columns: 340px minmax(0, 1fr);
  height: 100vh;
  background: var(--screen);
  color: white;
  font:
    15px/1.45 system-ui,
    sans-serif;
}
h1,
h2 {
  font-size: 20px;
  overflow-wrap: anywhere;
}
p,
time,
summary,
nav span {
  color: var(--secondary-text);
  font-size: 14px;
}
a {
  color: inherit;
  text-decoration: none;
}
nav {
  overflow-y: auto;
  padding: 12px;
  background: var(--panel);
}
nav header {
  padding: 12px 12px 20px;
}
nav a {
  display: grid;
  grid-template-columns: minmax(0, 1fr) auto;
  gap: 2px 12px;
  padding: 12px;
  border-radius: 10px;
}
nav a:hover {
  background: var(--screen);
}
nav a[aria-current] {
  background: var(--card);
  box-shadow: inset 3px 0 var(--primary);
}
nav a > * {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}
nav span {
  grid-column: 1 / -1;
}
main {
  display: flex;
  flex-direction: column;
  gap: 16px;
  overflow-y: auto;
  padding: 24px;
}
main.empty {
  align-items: center;
  justify-content: center;
  gap: 4px;
}
.attachment {
  display: inline-flex;
  align-items: center;
  gap: 10px;
  margin: 12px 8px 0 0;
  padding: 8px 12px;
  border-radius: 10px;
  background: var(--card);
}
.attachment img {
  height: 36px;
  border-radius: 4px;
}
iframe {
  flex: 1;
  min-height: 320px;
  border: 0;
  border-radius: 12px;
  background: white;
  color-scheme: light;
}
summary {
  cursor: pointer;
}
pre {
  margin-top: 12px;
  padding: 16px;
  border-radius: 12px;
  background: var(--panel);
  overflow-wrap: anywhere;
  white-space: pre-wrap;
}
@media (width < 760px) {
  body {
    grid-template: fit-content(35vh) minmax(0, 1fr) / minmax(0, 1fr);
  }
}
