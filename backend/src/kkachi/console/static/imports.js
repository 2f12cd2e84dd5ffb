// Names the size limit before the upload starts. The server checks it too.
const fileInput = document.querySelector('input[data-max-bytes]');

fileInput?.addEventListener('change', () => {
  const isTooLarge = fileInput.files[0]?.size > Number(fileInput.dataset.maxBytes);
  fileInput.setCustomValidity(isTooLarge ? fileInput.dataset.sizeError : '');
  fileInput.reportValidity();
});
