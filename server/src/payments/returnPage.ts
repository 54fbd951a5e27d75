import {hash} from 'node:crypto';

const SCRIPT = 'window.close()';

export const RETURN_PAGE_POLICY = `default-src 'none'; style-src 'unsafe-inline'; img-src data:; script-src 'sha256-${hash('sha256', SCRIPT, 'base64')}'; frame-ancestors 'none'`;

/** Closes the gateway's window, which the app is watching. It states no outcome, since anyone can open it. */
export const RETURN_PAGE = `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<link rel="icon" href="data:,">
<title>Back to Saakh</title>
<body style="margin:0;min-height:100vh;display:grid;place-content:center;text-align:center;background:#202537;color:#FBFBFB;font:16px/1.5 system-ui">
<main>
<h1>Back to Saakh</h1>
<p>Close this window to see how your payment went.</p>
<p lang="hi">भुगतान की स्थिति देखने के लिए यह विंडो बंद करें।</p>
</main>
<script>${SCRIPT}</script>
</body>
</html>`;
