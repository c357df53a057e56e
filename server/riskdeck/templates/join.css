* {
  box-sizing: border-box;
  margin: 0;
}

body {
  display: grid;
  place-items: center;
  min-height: 100dvh;
  padding: 24px 16px;
  background: #0a3649 linear-gradient(#05222f, #0a3649 60%) no-repeat;
  color: #b0c4de;
  font-family: Inter, Roboto, Helvetica, Arial, sans-serif;
  font-size: 0.875rem;
  line-height: 1.5;
  text-align: center;
  text-wrap: balance;
}

main {
  width: 100%;
  max-width: 400px;
}

.wordmark {
  color: #ffffff;
  font-size: 1.375rem;
  font-weight: 700;
  letter-spacing: 0.2em;
}

section {
  display: grid;
  gap: 16px;
  margin: 24px 0;
  padding: 24px;
  border-radius: 20px;
  background: #0a455e;
}

h1 {
  color: #ffffff;
  font-size: 1.5rem;
  line-height: 1.25;
}

.code-panel {
  padding: 12px;
  border-radius: 12px;
  background: #05222f;
}

.code-panel strong {
  display: block;
  color: #ffffff;
  font-size: min(2rem, 8.5vw);
  letter-spacing: 0.12em;
  user-select: all;
}

a {
  padding: 13px;
  border-radius: 8px;
  background: #33baba;
  color: #05222f;
  font-size: 1rem;
  font-weight: 600;
  text-decoration: none;
}

a:hover,
a:active {
  background: #7bc4c4;
}

a:focus-visible {
  outline: 2px solid #ffffff;
  outline-offset: 2px;
}
