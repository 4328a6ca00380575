<!doctype html>
<html lang="$language">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>$title</title>
    <style>
      :root {
        color-scheme: light dark;
        --page: #fafaf8;
        --card: #ffffff;
        --border: #8a8a86;
        --heading: #1a1a2e;
        --body: #52524f;
        --primary: #b04e35;
        --on-primary: #ffffff;
        --error: #b53737;
      }
      @media (prefers-color-scheme: dark) {
        :root {
          --page: #0f111a;
          --card: #1a1d2b;
          --border: #64748b;
          --heading: #f8fafc;
          --body: #cbd5e1;
          --primary: #f38a6b;
          --on-primary: #1a1a2e;
          --error: #fca5a5;
        }
      }
      body {
        max-width: 28rem;
        margin: 0 auto;
        padding: 2rem 1rem;
        background: var(--page);
        color: var(--body);
        font:
          1rem/1.5 'DM Sans',
          system-ui,
          sans-serif;
        overflow-wrap: anywhere;
      }
      header {
        margin: 0 0.5rem 1rem;
        color: var(--primary);
        font-size: 1.375rem;
        font-weight: 700;
      }
      main {
        padding: 1.5rem;
        border-radius: 1.5rem;
        background: var(--card);
        box-shadow: 0 4px 24px #1a1a2e14;
      }
      h1 {
        margin: 0;
        color: var(--heading);
        font-size: 1.5rem;
        line-height: 1.3;
      }
      label {
        display: block;
        margin-top: 1rem;
        color: var(--heading);
        font-weight: 500;
      }
      input,
      button {
        box-sizing: border-box;
        width: 100%;
        min-height: 3.25rem;
        padding: 0 1rem;
        border-radius: 0.75rem;
        font: inherit;
      }
      input {
        margin-top: 0.25rem;
        border: 1px solid var(--border);
        background: none;
        color: var(--heading);
      }
      button {
        margin-top: 1.25rem;
        border: 0;
        background: var(--primary);
        color: var(--on-primary);
        font-weight: 700;
        cursor: pointer;
      }
      a {
        display: block;
        margin-top: 0.5rem;
        padding: 0.75rem;
        color: var(--primary);
        text-align: center;
      }
      [role='alert'] {
        margin: 0.5rem 0 0;
        color: var(--error);
      }
    </style>
  </head>
  <body>
    <header>Foredue</header>
    <main>$content</main>
  </body>
</html>
