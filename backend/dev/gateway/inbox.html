<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Parents' inbox · Kkachi</title>
    <link rel="icon" href="data:," />
    <style>
      * { box-sizing: border-box; margin: 0; }
      body { background: #f8fafc; color: #0f172a; font: 15px/1.5 Pretendard, "Apple SD Gothic Neo", "Noto Sans KR", system-ui, sans-serif; }
      body > header { background: #1b3b6f; color: #fff; }
      body > header > div, main { max-width: 1120px; margin: auto; padding: 24px 16px; }
      body > header p { color: #d9e4f2; }
      h1 { font-size: 24px; }
      .overline { font-size: 12px; font-weight: 600; letter-spacing: 0.08em; text-transform: uppercase; }
      .failing-numbers { display: flex; flex-wrap: wrap; gap: 8px; margin-top: 16px; padding: 0; list-style: none; font-size: 13px; }
      .failing-numbers li { padding: 4px 12px; border-radius: 12px; background: #ffffff1f; }
      .count { margin-bottom: 12px; color: #475569; font-weight: 600; }
      .texts { display: grid; grid-template-columns: repeat(auto-fill, minmax(min(300px, 100%), 1fr)); gap: 16px; }
      article, .empty { padding: 16px; border: 1px solid #e2e8f0; border-radius: 16px; background: #fff; }
      article { display: flex; flex-direction: column; gap: 12px; }
      article header { display: flex; align-items: start; justify-content: space-between; gap: 8px; }
      h2 { font-size: 16px; font-variant-numeric: tabular-nums; }
      .caption { color: #64748b; font-size: 13px; }
      .status { padding: 2px 10px; border-radius: 12px; background: #dcfaef; color: #047857; font-size: 12px; font-weight: 600; white-space: nowrap; }
      .status.failed { background: #ffe8e8; color: #b91c1c; }
      .bubble { align-self: start; max-width: 92%; padding: 12px 14px; border-radius: 18px 18px 18px 4px; background: #eef3f9; overflow-wrap: anywhere; }
      .bubble p { white-space: pre-wrap; }
      .images { display: flex; gap: 4px; margin-bottom: 8px; }
      .images a { flex: 1; min-width: 0; }
      .images img { display: block; width: 100%; max-height: 220px; border-radius: 12px; object-fit: cover; }
      article footer { margin-top: auto; }
      .empty { padding: 64px 16px; text-align: center; }
    </style>
  </head>
  <body>
    <header>
      <div>
        <p class="overline">Kkachi · SMS gateway stand-in</p>
        <h1>Parents' inbox</h1>
        <p>Each text as a parent would get it. Nothing leaves this computer. These numbers always fail:</p>
        <ul class="failing-numbers">
          {% for phone, failure in failures_by_phone.items() %}
          <li><strong>{{ phone | format_phone }}</strong> {{ failure.detail }}</li>
          {% endfor %}
        </ul>
      </div>
    </header>
    <main data-text-count="{{ text_count }}">
      {% if latest_texts %}
      <p class="count">
        {{ text_count }} {{ "text" if text_count == 1 else "texts" }}, newest first
        {% if text_count > latest_texts | length %}(showing {{ latest_texts | length }}){% endif %}
      </p>
      <div class="texts">
        {% for text_index, text in latest_texts %}
        {% set byte_count = text.body | count_bytes %}
        <article>
          <header>
            <div>
              <h2>{{ text.phone | format_phone }}</h2>
              <p class="caption">From {{ text.sender_number }}</p>
            </div>
            {% if text.failure %}
            <span class="status failed">✕ Not delivered</span>
            {% else %}
            <span class="status">✓ Delivered</span>
            {% endif %}
          </header>
          <div class="bubble" lang="ko">
            {% if text.jpeg_images %}
            <div class="images">
              {% for _ in text.jpeg_images %}
              {% set url = "/texts/%d/images/%d" % (text_index, loop.index0) %}
              <a href="{{ url }}"><img src="{{ url }}" alt="Image {{ loop.index }}" loading="lazy" /></a>
              {% endfor %}
            </div>
            {% endif %}
            {% if text.title %}<strong>{{ text.title }}</strong>{% endif %}
            <p>{{ text.body }}</p>
          </div>
          <footer class="caption">
            {{ classify_message(byte_count=byte_count, image_count=text.jpeg_images | length) }} ·
            {{ byte_count }} bytes · {{ text.received_at.astimezone(display_zone).strftime("%b %d, %H:%M:%S %Z") }}
            {% if text.failure %}<br />{{ text.failure.detail }}{% endif %}
          </footer>
        </article>
        {% endfor %}
      </div>
      {% else %}
      <div class="empty">
        <h2>No texts yet</h2>
        <p class="caption">Send a message from the app, and it appears here.</p>
      </div>
      {% endif %}
    </main>
    <script>
      const REFRESH_INTERVAL_MS = 2000;

      async function refreshTexts() {
        const response = await fetch('/');
        const page = new DOMParser().parseFromString(await response.text(), 'text/html');
        const [displayed, latest] = [document, page].map((root) => root.querySelector('main'));
        if (latest.dataset.textCount !== displayed.dataset.textCount) displayed.replaceWith(latest);
      }

      setInterval(refreshTexts, REFRESH_INTERVAL_MS);
    </script>
  </body>
</html>
