"""The target of an invitation's link. Mail and chat apps do not make roost:// URLs tappable."""

from string import Template

JOIN_PAGE = Template("""\
<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="robots" content="noindex">
<title>Join your riding crew on Roost</title>
<style>
  body {margin: 0; min-height: 100vh; display: grid; place-items: center; text-align: center;
    background: #0b0c10; color: #fff; font: 16px/1.45 system-ui, sans-serif}
  main {max-width: 22rem; padding: 24px}
  header {color: #8fa9ff; font-weight: 800; letter-spacing: .2em}
  h1 {margin: 8px 0 24px; font-size: 2rem; line-height: 1.1}
  p {color: #a3a8b4}
  code {display: block; padding: 20px; border-radius: 20px; background: #181b22;
    font: 800 2rem system-ui, sans-serif; letter-spacing: .2em; user-select: all}
  a {display: block; margin: 16px 0 24px; padding: 16px; border-radius: 32px; color: #fff;
    background: #2450e0; box-shadow: 0 8px 24px #2450e066; font-weight: 700; text-decoration: none}
</style>
<main>
  <header>ROOST</header>
  <h1>Join your riding crew</h1>
  <code>$code</code>
  <a href="$deep_link">Open in Roost</a>
  <p>New to Roost? Install the app, open Groups, tap Join and enter this code.</p>
</main>
</html>
""")


def build_deep_link(code: str) -> str:
    return f"roost://join?code={code}"


def render_join_page(code: str) -> str:
    """`code` must be normalized, which leaves no character to escape. It is not looked up."""
    return JOIN_PAGE.substitute(code=code, deep_link=build_deep_link(code))
