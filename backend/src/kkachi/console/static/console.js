// The console works without this script. It only guards against a double submit and against losing edits.
const RESUBMIT_DELAY_MS = 3000;

const editedForms = new Set(document.querySelectorAll('form[data-unsaved-guard="edited"]'));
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

document.querySelector('[aria-invalid="true"]')?.focus();
document.querySelector('.navigation [aria-current]')?.scrollIntoView({ block: 'nearest', inline: 'center' });
