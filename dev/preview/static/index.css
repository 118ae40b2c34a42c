:root {
  color-scheme: light dark;
  --background: light-dark(#e9eef3, #0b0e13);
  --card: light-dark(#ffffff, #1a1e26);
  --control: light-dark(#eef2f6, #2a303b);
  --secondary-text: light-dark(#5f6570, #a9b1be);
  --accent: light-dark(#0060af, #63bfff);
}

body {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 40px;
  height: 100dvh;
  margin: 0;
  background: var(--background);
  font:
    14px/1.45 system-ui,
    sans-serif;
  accent-color: var(--accent);
}

#phone {
  flex: none;
  width: 390px;
  height: min(844px, 100dvh - 48px);
  border: 10px solid #000;
  border-radius: 48px;
  background: #2f398f;
  box-shadow:
    0 0 0 2px #565c68,
    0 24px 60px #14204055;
}

#panel {
  width: 380px;
  max-height: min(864px, 100dvh - 28px);
  overflow-y: auto;
}
h1 {
  margin: 0 0 12px 16px;
  font-size: 18px;
}
p {
  margin: 0;
  color: var(--secondary-text);
}
a {
  color: var(--accent);
}

details {
  margin-bottom: 8px;
  border-radius: 16px;
  background: var(--card);
}
summary {
  padding: 12px 16px;
  font-weight: 600;
  cursor: pointer;
}
.section-content {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  padding: 0 16px 16px;
}
.section-content > :not(button) {
  flex-basis: 100%;
}
label,
li {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
}
ul {
  display: grid;
  gap: 6px;
  max-height: 220px;
  margin: 0;
  padding: 0;
  overflow-y: auto;
}
button,
select,
input {
  padding: 7px 12px;
  border: 0;
  border-radius: 16px;
  background: var(--control);
  font: inherit;
}
select {
  max-width: 200px;
}
input[type='number'] {
  width: 80px;
}
button {
  color: var(--accent);
  font-weight: 600;
  cursor: pointer;
}
button:disabled {
  opacity: 0.5;
  cursor: default;
}

@media (max-width: 820px) {
  #phone {
    width: 100vw;
    height: 100dvh;
    border: 0;
    border-radius: 0;
    box-shadow: none;
  }
  #panel {
    display: none;
  }
}
