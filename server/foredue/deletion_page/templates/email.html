<h1>$title</h1>
<p>$effects</p>
<p>$hand_over</p>
<form method="post" action="/delete-account">
  <label>
    $email_label
    <input name="email" value="$email" inputmode="email" autocomplete="email" autocapitalize="none" required />
  </label>
  <p role="alert">$error</p>
  <button>$send_code</button>
</form>
