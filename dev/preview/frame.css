body {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  align-items: flex-start;
  gap: 32px;
  margin: 0;
  padding: 24px;
  background: #d9d3c5;
  color: #171b2e;
  font:
    13px/1.45 system-ui,
    sans-serif;
}

iframe {
  width: 390px;
  height: min(844px, 100vh - 68px);
  border: 10px solid #10121a;
  border-radius: 52px;
  background: #16224f;
}

aside {
  width: 320px;
  max-height: calc(100vh - 48px);
  overflow-y: auto;
}

aside h1 {
  margin: 0;
  font-size: 18px;
}

aside section {
  display: grid;
  gap: 6px;
  margin-top: 12px;
  padding: 12px 14px;
  border-radius: 14px;
  background: #faf7f0;
}

aside h2,
aside section p,
aside ul {
  margin: 0;
  font-size: 13px;
}

aside ul {
  max-height: 200px;
  overflow-wrap: anywhere;
  padding-inline-start: 16px;
  overflow-y: auto;
}

aside label {
  display: flex;
  justify-content: space-between;
  align-items: center;
  gap: 8px;
}

aside input,
aside select {
  max-width: 190px;
}
