:root {
  color-scheme: light dark;
  --header: #002887;
  --primary: #002887;
  --on-primary: #ffffff;
  --primary-soft: #e6edff;
  --background: #f0f3f8;
  --surface: #ffffff;
  --text: #16243b;
  --muted: #56657c;
}

@media (prefers-color-scheme: dark) {
  :root {
    --header: #0f1f4a;
    --primary: #a9c1ff;
    --on-primary: #071a4d;
    --primary-soft: #1c2d5a;
    --background: #0b1220;
    --surface: #151f33;
    --text: #e9eef8;
    --muted: #9eabc2;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
  padding: 0;
}

body {
  display: flex;
  flex-direction: column;
  align-items: center;
  min-height: 100dvh;
  background: var(--background);
  color: var(--text);
  font:
    0.9375rem/1.4 Inter,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

header {
  width: 100%;
  padding: 56px 24px 72px;
  border-radius: 0 0 28px 28px;
  background: var(--header);
  color: #ffffff;
  text-align: center;
}

header svg {
  width: 120px;
}

header p {
  max-width: 21rem;
  margin: 0 auto;
  font-size: 1rem;
  opacity: 0.85;
}

h1 {
  margin: 12px 0 4px;
  font-size: 2rem;
  letter-spacing: -0.02em;
}

main {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 28px;
  width: 100%;
  max-width: 28rem;
  margin-top: -44px;
  padding: 0 20px 28px;
}

section {
  padding: 20px 14px;
  border-radius: 18px;
  background: var(--surface);
  box-shadow: 0 2px 10px rgb(0 0 0 / 7%);
  text-align: center;
}

h2,
small {
  display: block;
  color: var(--muted);
  font-size: 0.8125rem;
}

h2 {
  margin-bottom: 4px;
  font-weight: 600;
}

#code {
  margin-bottom: 4px;
  color: var(--primary);
  font-size: 1.625rem;
  font-weight: 700;
  letter-spacing: 0.04em;
  word-spacing: 0.15em;
  user-select: all;
}

ol {
  display: grid;
  gap: 18px;
  counter-reset: step;
}

li {
  display: flex;
  align-items: center;
  gap: 12px;
  counter-increment: step;
}

li::before {
  content: counter(step);
  display: grid;
  flex: none;
  place-items: center;
  width: 44px;
  height: 44px;
  border-radius: 12px;
  background: var(--primary-soft);
  color: var(--primary);
  font-size: 1.0625rem;
  font-weight: 700;
}

strong {
  font-weight: 600;
}

a {
  padding: 15px 24px;
  border-radius: 999px;
  background: var(--primary);
  color: var(--on-primary);
  font-size: 1rem;
  font-weight: 600;
  text-align: center;
  text-decoration: none;
}

a:active {
  opacity: 0.8;
}

@media (max-width: 28rem) {
  a {
    margin-top: auto;
  }
}
