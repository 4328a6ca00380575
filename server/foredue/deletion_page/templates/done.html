<h1>$done_title</h1>
<p>$done</p>
