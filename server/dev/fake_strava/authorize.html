<!doctype html>
<html lang="en">
  <meta charset="utf-8" />
  <meta name="viewport" content="width=device-width, initial-scale=1" />
  <title>Fake Strava</title>
  <style>
    form {
      display: grid;
      gap: 16px;
      padding: 12px;
      font: 16px/1.4 system-ui;
    }
    h1,
    p {
      margin: 0;
    }
    button {
      padding: 12px;
      font: inherit;
    }
  </style>
  <form method="post">
    <h1>Fake Strava</h1>
    <p>Roost asks to read your activities.</p>
    <label>Athlete id <input name="athlete_id" type="number" min="1" value="1" required /></label>
    <label>
      <input name="scopes" type="checkbox" value="activity:read" checked /> Public activities
    </label>
    <label>
      <input name="scopes" type="checkbox" value="activity:read_all" checked /> Private activities
    </label>
    <button name="is_approved" value="true">Authorize</button>
    <button name="is_approved" value="false">Cancel</button>
  </form>
</html>
