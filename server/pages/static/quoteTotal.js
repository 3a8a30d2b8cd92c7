/* eslint-env browser */
// Keeps the totals in step with the customer's choices. The server calculates them, and this
// script copies each [data-live] element from its answer.
const form = document.querySelector('[data-quote-path]');
const updateButton = document.getElementById('update-total');
let pendingRequest;

// A disabled default button also stops Enter in the name field from submitting the form.
const setUpdateButtonVisible = isVisible => {
  updateButton.hidden = !isVisible;
  updateButton.disabled = !isVisible;
};

const fetchPricedPage = async signal => {
  const query = new URLSearchParams(
    [...new FormData(form)].filter(([name]) =>
      ['revision', 'tier', 'optionalIndexes'].includes(name),
    ),
  );
  const response = await fetch(`${form.dataset.quotePath}?${query}`, {
    signal,
  });
  if (!response.ok) {
    throw new Error(`Quote page request returned ${response.status}`);
  }
  return new DOMParser().parseFromString(await response.text(), 'text/html');
};

const refreshTotals = async () => {
  pendingRequest?.abort();
  pendingRequest = new AbortController();
  const { signal } = pendingRequest;
  try {
    const page = await fetchPricedPage(signal);
    const openForm = page.getElementById('sign')?.form;
    if (openForm?.elements.revision.value !== form.elements.revision.value) {
      location.replace(form.dataset.quotePath);
      return;
    }
    for (const element of document.querySelectorAll('[data-live]')) {
      element.replaceChildren(...page.getElementById(element.id).childNodes);
    }
    setUpdateButtonVisible(false);
  } catch {
    setUpdateButtonVisible(!signal.aborted);
  }
};

form.querySelector('.quote-choices').addEventListener('change', refreshTotals);
setUpdateButtonVisible(false);
