// Mirrors the fault checkboxes into the `fault` URL parameters that the stand-ins read.
for (const checkbox of document.querySelectorAll('#preview-controls input')) {
  checkbox.checked = new URLSearchParams(location.search).has('fault', checkbox.value);
  checkbox.addEventListener('change', () => {
    const url = new URL(location.href);
    if (checkbox.checked) url.searchParams.append('fault', checkbox.value);
    else url.searchParams.delete('fault', checkbox.value);
    history.replaceState(null, '', url);
    // The interpreter can only fail while it starts.
    if (checkbox.checked && checkbox.value === 'python') location.reload();
  });
}
