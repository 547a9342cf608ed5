<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./page.css" />
    <link rel="stylesheet" href="./panel.css" />
    <title>Kochi</title>
  </head>
  <body>
    <div id="root"></div>
    <aside id="panel" lang="en" aria-label="Phone simulator">
      <details>
        <summary>Simulator</summary>
        <form>
          <p class="lead">
            The camera opens only inside Kochi. <strong>Somewhere else?</strong> Choose Kōchi City,
            then press the camera button.
          </p>
          <p class="settings" hidden>
            A page cannot open the browser’s settings. Allow the location and the camera from the
            address bar, or simulate them here.
          </p>
          <fieldset>
            <legend>Where the phone is</legend>
            <label><input type="radio" name="place" value="device" /> This device’s location</label>
            <label><input type="radio" name="place" value="kochiCity" /> Kōchi City</label>
            <label><input type="radio" name="place" value="katsurahama" /> Katsurahama</label>
            <label><input type="radio" name="place" value="osaka" /> Osaka</label>
            <label><input type="radio" name="place" value="imprecise" /> Imprecise</label>
            <label><input type="radio" name="place" value="denied" /> Denied</label>
          </fieldset>
          <fieldset>
            <legend>Signal and lens</legend>
            <label><input type="checkbox" name="offline" /> Go offline</label>
            <label><input type="checkbox" name="sampleScene" /> Use the sample scene</label>
          </fieldset>
          <p class="credit">
            Without a webcam, the camera sees the sample scene: a photograph by Aitzol Berasategi,
            <a href="https://creativecommons.org/licenses/by/4.0/">CC BY 4.0</a>, reduced, and not
            taken in Kochi.
          </p>
        </form>
      </details>
    </aside>
    <script type="module" src="./main.ts"></script>
  </body>
</html>
