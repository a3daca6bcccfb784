<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="robots" content="noindex" />
    <title>{{ heading }}</title>
    <style nonce="{{ nonce }}">
      * { box-sizing: border-box; }
      body { margin: 0; padding: 12vh 20px 20px; background: #f5f7fa; color: #1e293b; font: 15px/21px Inter, system-ui, sans-serif; }
      main { max-width: 420px; margin: auto; padding: 28px 20px; border: 1px solid #e2e8f0; border-radius: 16px; background: #fff; text-align: center; }
      svg { width: 64px; height: 64px; padding: 14px; border-radius: 18px; background: #526674; fill: none; stroke: #fff; stroke-width: 2; stroke-linecap: round; stroke-linejoin: round; }
      h1 { margin: 16px 0 8px; font-size: 22px; line-height: 28px; }
      p { margin: 0 0 12px; color: #5b6b80; }
      a, button { display: block; width: 100%; padding: 15px; border: 1px solid #e2e8f0; border-radius: 16px; background: #fff; color: inherit; font: inherit; font-weight: 600; text-decoration: none; cursor: pointer; }
      a { margin: 20px 0 24px; border-color: #526674; background: #526674; color: #fff; }
      a:active, button:active { opacity: 0.8; }
      code { display: block; margin-bottom: 12px; padding: 14px 8px; border-radius: 12px; background: #e8edf1; font-size: 14px; overflow-wrap: anywhere; -webkit-user-select: all; user-select: all; }
    </style>
  </head>
  <body>
    <main>
      <svg viewBox="0 0 24 24" role="img" aria-label="HomeRounds">
        <path d="M3 10l9-7.5 9 7.5v9a2 2 0 0 1-2 2H5a2 2 0 0 1-2-2z" />
        <path d="M12 17l-3.4-3.4a2.2 2.2 0 1 1 3.4-2.7 2.2 2.2 0 1 1 3.4 2.7z" />
      </svg>
      <h1>{{ heading }}</h1>
      <p id="missing-token">Open the whole link from your e-mail, or paste the code in that e-mail into the app.</p>
      <div id="actions" hidden>
        <p>Continue on the phone that has the app.</p>
        <a id="deep-link">Open HomeRounds</a>
        <p>{{ instruction }}</p>
        <code id="token"></code>
        <button id="copy" type="button" aria-live="polite">Copy code</button>
      </div>
    </main>
    <script nonce="{{ nonce }}">
      const token = location.hash.match(/^#([0-9a-f]{ {{- token_length -}} })/i)?.[1];
      if (token) {
        document.getElementById('missing-token').hidden = true;
        document.getElementById('actions').hidden = false;
        document.getElementById('token').textContent = token;
        document.getElementById('deep-link').href = `homerounds://{{ path }}/${token}`;
        document.getElementById('copy').addEventListener('click', async ({ target }) => {
          await navigator.clipboard.writeText(token);
          target.textContent = 'Copied';
        });
      }
      addEventListener('hashchange', () => location.reload());
    </script>
  </body>
</html>
