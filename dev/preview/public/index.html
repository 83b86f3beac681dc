<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Time Log Tracker</title>
    <link rel="icon" href="data:," />
    <style>
      html {
        height: 100%;
        color-scheme: light dark;
        background: light-dark(#d9d9d7, #000);
      }
      /* The transform makes the body the containing block of sheets and dialogs. */
      body {
        height: 100%;
        max-width: 430px;
        margin: 0 auto;
        transform: translateZ(0);
        -webkit-font-smoothing: antialiased;
        text-rendering: geometricPrecision;
      }
      #root {
        display: flex;
        height: 100%;
        overflow: hidden;
      }

      #reminder-controls {
        position: fixed;
        top: 16px;
        left: calc(100% + 16px);
        padding: 10px 14px;
        border: 0;
        border-radius: 12px;
        background: light-dark(#fff, #2a2c32);
        font:
          13px Inter_600SemiBold,
          sans-serif;
        cursor: pointer;
      }
      @media (max-width: 660px) {
        #reminder-controls {
          display: none;
        }
      }

      /* The remaining rules make browser controls look like their native counterparts. */
      * {
        scrollbar-width: none;
        overscroll-behavior-x: none;
      }
      svg {
        flex-shrink: 0;
      }
      input,
      textarea {
        outline: none;
      }
      textarea {
        field-sizing: content;
      }
      div:has(> input[role='switch']) {
        width: 51px !important;
        height: 31px !important;
      }
      div:has(> input[role='switch']) > div:nth-child(1) {
        height: 100% !important;
        border-radius: 16px !important;
      }
      div:has(> input[role='switch']) > div:nth-child(2) {
        top: 2px;
        left: 2px !important;
        width: 27px !important;
        height: 27px !important;
        margin: 0 !important;
        background: #fff !important;
        box-shadow: 0 1px 3px #0004 !important;
      }
      div:has(> input[role='switch']:checked) > div:nth-child(2) {
        left: 22px !important;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <button id="reminder-controls">Reminder controls</button>
  </body>
</html>
