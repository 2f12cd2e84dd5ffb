// The console works without this script. It adds conveniences, and guards against double submits and lost edits.
const RESUBMIT_DELAY_MS = 3000;
const SCROLL_MARGIN_PX = 48;

// A refused form holds edits from the start.
const editedForms = new Set(document.querySelectorAll('form[data-unsaved-guard]:has(.field-error)'));
let lastSubmitTime = -Infinity;

document.addEventListener('input', ({ target }) => {
  if (target.form?.hasAttribute('data-unsaved-guard')) editedForms.add(target.form);
});

document.addEventListener('submit', (event) => {
  if (event.target.method !== 'post') return;
  if (event.timeStamp - lastSubmitTime < RESUBMIT_DELAY_MS) {
    event.preventDefault();
    return;
  }
  lastSubmitTime = event.timeStamp;
  editedForms.delete(event.target);
});

window.addEventListener('beforeunload', (event) => {
  if (editedForms.size > 0) event.preventDefault();
});

for (const button of document.querySelectorAll('[data-reveals]')) {
  const input = document.getElementById(button.dataset.reveals);
  button.hidden = false;
  button.addEventListener('click', () => {
    input.type = input.type === 'password' ? 'text' : 'password';
    button.setAttribute('aria-pressed', input.type === 'text');
  });
}

document.querySelector('[aria-invalid="true"]')?.focus();

// Only the horizontal position changes, so a focused field stays in view.
for (const element of document.querySelectorAll('.navigation [aria-current], .register .today')) {
  const container = element.closest('.navigation, .register-scroll');
  const overflow = element.getBoundingClientRect().right - container.getBoundingClientRect().right;
  container.scrollLeft += overflow + SCROLL_MARGIN_PX;
}
