/* global document, window */

function showCode() {
  const code = window.location.hash.replace(/^#|-|%20/g, '').toUpperCase()
  const isCode = /^[A-Z0-9]{8,12}$/.test(code)
  document.getElementById('with-code').hidden = !isCode
  document.getElementById('without-code').hidden = isCode
  document.getElementById('code').textContent = isCode ? code.match(/.{1,4}/g).join(' ') : ''
  document.getElementById('open-app').href = isCode ? `siegelpost://link/${code}` : 'siegelpost://'
}

showCode()
// A second scan can reuse the tab, which changes only the fragment.
window.addEventListener('hashchange', showCode)
