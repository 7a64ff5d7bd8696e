<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Workmark preview</title>
    <link rel="icon" href="/__dev/assets/mark.png" />
    <link rel="stylesheet" href="/__dev/preview/panel/layout.css" />
    <link rel="stylesheet" href="/__dev/preview/panel/controls.css" />
    <script type="module" src="/__dev/preview/panel/main.js"></script>
  </head>
  <body hidden>
    <main>
      <form id="display" aria-label="Display"></form>
      <div id="viewport">
        <div id="frame">
          <iframe title="Workmark" allow="clipboard-write"></iframe>
        </div>
      </div>
    </main>
    <aside aria-label="Development panel">
      <header>
        <img src="/__dev/assets/mark.png" alt="" />
        <h1>Workmark preview</h1>
        <a href="/?frame=none">App only</a>
      </header>
      <section aria-label="Mailbox">
        <h2>Mailbox</h2>
        <ul id="messages"></ul>
        <p class="empty-state">Sign-in codes and invites arrive here.</p>
      </section>
      <section aria-label="Test logins">
        <h2>Test logins</h2>
        <p>Any address starts a new company. <code>npm run dev:seed</code> adds these; click one to copy it.</p>
        <div id="test-logins"></div>
      </section>
      <form id="switches" aria-label="Device"><h2>Device</h2></form>
      <form id="faults" aria-label="Server faults"><h2>Server faults</h2></form>
    </aside>
    <dialog id="message" closedby="any">
      <form method="dialog">
        <h2></h2>
        <button>Close</button>
      </form>
      <iframe title="Message" sandbox="allow-popups"></iframe>
    </dialog>
    <output id="toast"></output>
  </body>
</html>
