/* Design tokens, element defaults and utilities. */
:root {
  --brand: #1b3b6f;
  --brand-tint: #eef3f9;
  --action: #0272a8;
  --action-tint: #e0f7fc;
  --highlight: #00a8e8;
  --destructive: #dc2626;
  --text-primary: #0f172a;
  --text-secondary: #475569;
  --text-tertiary: #64748b;
  --text-on-brand: #c9d6ea;
  --outline: #e2e8f0;
  --control-outline: #cbd5e1;
  --screen-background: #f8fafc;
  --card-background: #ffffff;
  --success: #047857;
  --success-tint: #dcfaef;
  --warning: #b45309;
  --warning-tint: #fef3c7;
  --danger: #b91c1c;
  --danger-tint: #ffe8e8;
  --left-tint: #d9e4f2;
  --neutral-tint: #f1f5f9;
  --control-height: 44px;
}
* {
  box-sizing: border-box;
}
/* Keeps a focused field clear of the pinned Save button. */
html {
  scroll-padding-bottom: 96px;
}
body {
  margin: 0;
  background: var(--screen-background);
  color: var(--text-primary);
  font:
    0.9375rem/1.5 Pretendard,
    -apple-system,
    'Apple SD Gothic Neo',
    'Segoe UI',
    'Malgun Gothic',
    'Noto Sans KR',
    sans-serif;
  font-variant-numeric: tabular-nums;
  overflow-wrap: break-word;
  word-break: keep-all;
}
h1,
h2,
h3,
p,
ul,
ol,
dl,
dd {
  margin: 0;
}
h1 {
  font-size: 1.625rem;
  line-height: 1.25;
  letter-spacing: -0.02em;
  overflow-wrap: anywhere;
}
h2 {
  font-size: 1.125rem;
  letter-spacing: -0.01em;
}
h3 {
  font-size: 0.9375rem;
}
a {
  color: var(--action);
  text-decoration: none;
}
a:hover {
  text-decoration: underline;
}
button,
input,
select {
  font: inherit;
  color: inherit;
}
:focus-visible {
  outline: 2px solid var(--action);
  outline-offset: 2px;
}
.icon {
  width: 1.2em;
  height: 1.2em;
  flex: none;
  fill: none;
  stroke: currentcolor;
  stroke-width: 2;
  stroke-linecap: round;
  stroke-linejoin: round;
}
.visually-hidden,
.skip-link:not(:focus) {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
  white-space: nowrap;
}
.skip-link:focus {
  position: fixed;
  z-index: 10;
  padding: 12px;
  background: var(--card-background);
}
.muted {
  color: var(--text-secondary);
}
.caption {
  color: var(--text-tertiary);
  font-size: 0.8125rem;
  font-weight: 400;
}
.nowrap {
  white-space: nowrap;
}
.stack {
  display: flex;
  flex-direction: column;
  gap: 16px;
  min-width: 0;
}
.row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
}
.row.spread {
  justify-content: space-between;
}
.columns {
  display: grid;
  grid-template-columns: minmax(0, 3fr) minmax(0, 2fr);
  align-items: start;
  gap: 16px;
}
.columns.even {
  grid-template-columns: repeat(2, minmax(0, 1fr));
}
.narrow {
  max-width: 720px;
}
