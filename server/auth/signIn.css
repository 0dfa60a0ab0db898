/* The colors and dimensions of LOOK.md. */
:root {
  color-scheme: light dark;
  --background: #f2f2f7;
  --card: #fff;
  --text: #000;
  --secondary-text: #636367;
  --separator: #c6c6c8;
  --accent: #0062d1;
  --destructive: #c9000f;
}
@media (prefers-color-scheme: dark) {
  :root {
    --background: #000;
    --card: #1c1c1e;
    --text: #fff;
    --secondary-text: #98989f;
    --separator: #38383a;
    --accent: #409cff;
    --destructive: #ff6961;
  }
}
* {
  box-sizing: border-box;
  margin: 0;
}
body {
  background: var(--background);
  color: var(--text);
  font:
    17px/1.3 -apple-system,
    BlinkMacSystemFont,
    'Segoe UI',
    Roboto,
    Helvetica,
    Arial,
    sans-serif;
}
main {
  display: grid;
  gap: 10px;
  max-width: 400px;
  margin: auto;
  padding: 7vh 16px 16px;
  text-align: center;
  overflow-wrap: anywhere;
}
h1 {
  font-size: 22px;
}
p {
  color: var(--secondary-text);
  font-size: 15px;
}
strong {
  color: var(--text);
}
form {
  display: grid;
}
label,
#error {
  padding: 6px 16px;
  color: var(--secondary-text);
  font-size: 13px;
  text-align: left;
}
#error {
  color: var(--destructive);
}
input,
button,
.link {
  width: 100%;
  min-height: 50px;
  font: inherit;
}
input {
  padding: 0 16px;
  border: 1px solid var(--separator);
  border-radius: 12px;
  background: var(--card);
  color: inherit;
}
input:focus {
  outline: 2px solid var(--accent);
  outline-offset: -1px;
}
input[aria-invalid] {
  border-color: var(--destructive);
  outline-color: var(--destructive);
}
#code {
  font-size: 24px;
  letter-spacing: 0.3em;
  text-align: center;
}
button {
  margin-top: 16px;
  border: 0;
  border-radius: 14px;
  background: #0a6fe8;
  color: #fff;
  font-weight: 600;
  cursor: pointer;
}
.link {
  display: grid;
  place-items: center;
  min-height: 44px;
  margin: 0;
  background: none;
  color: var(--accent);
  text-decoration: none;
}
button:active,
.link:active {
  opacity: 0.6;
}
img {
  margin: 0 auto 8px;
}
