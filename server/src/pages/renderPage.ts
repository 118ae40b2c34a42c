export function renderPage(title: string, bodyHtml: string): string {
  return `<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="color-scheme" content="light dark">
    <title>${title} – Circlet</title>
    <style>
      body { margin: 0; font: 17px/1.5 system-ui, sans-serif; }
      header { padding: 20px; border-radius: 0 0 20px 20px; background: #212121;
        color: #fff; font-size: 22px; font-weight: 700; text-align: center; }
      main { max-width: 640px; margin: 0 auto; padding: 8px 20px 40px; }
      h2 { margin: 28px 0 4px; font-size: 19px; }
      p, ul { margin: 8px 0; }
    </style>
  </head>
  <body>
    <header>Circlet</header>
    <main><h1>${title}</h1>${bodyHtml}</main>
  </body>
</html>`;
}
