<h1>$title</h1>
<p>$code_sent</p>
<form method="post" action="/delete-account/confirm">
  <input type="hidden" name="challenge_id" value="$challenge_id" />
  <input type="hidden" name="email" value="$email" />
  <label>
    $code_label
    <input name="code" value="$code" inputmode="numeric" autocomplete="one-time-code" required />
  </label>
  <label>
    $password_label
    <input name="password" type="password" autocomplete="current-password" maxlength="256" />
  </label>
  <p role="alert">$error</p>
  <button>$delete</button>
</form>
<a href="/delete-account">$start_again</a>
