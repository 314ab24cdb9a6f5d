{% extends 'event.html' %}
{% from 'macros.html' import icon, state with context %}

{% block styles %}
  <link rel="stylesheet" href="{{ get_asset_url('gallery.css') }}">
  <script type="module" src="{{ get_asset_url('gallery.js') }}"></script>
{% endblock %}

{% block main %}
<main data-landmark>
  <div class="cover {{ 'has-photo' if summary.cover }} {{ 'compact' if not has_all_photos }}">
    <picture id="cover-picture" {{ 'hidden' if not summary.cover }}>
      <source media="(min-width: 600px)" {% if summary.cover %}srcset="{{ summary.cover.large_url }}"{% endif %}>
      <img alt="" fetchpriority="high" {% if summary.cover %}src="{{ summary.cover.small_url }}"{% endif %}>
    </picture>
    <div class="cover-text">
      {% if studio.name %}<p class="eyebrow">{{ studio.name }}</p>{% endif %}
      <h1 class="{{ 'long' if event.name|length > 28 }}">{{ event.name }}</h1>
      <p class="cover-details">
        <time datetime="{{ event.date }}">{{ format_date(event.date) }}</time>
        <span id="photo-count" {{ 'hidden' if not summary.photo_count }}>{{ format_count('gallery.photo_count', summary.photo_count or 0) }}</span>
        <span class="live-badge" id="live-badge" {{ 'hidden' if not summary.is_live }}><span class="live-dot"></span>{{ t('gallery.live') }}</span>
      </p>
    </div>
  </div>

  {% if has_all_photos and search_state == 'open' %}
  <div class="cover-action">
    <button class="button primary" type="button" data-action="find">
      {{ icon('scan') }}<span id="find-label">{{ t('mine.show' if page_data.my_photos else 'search.title') }}</span>
    </button>
  </div>
  {% endif %}

  <div id="photos">
    <div class="toolbar">
      <div class="tabs" role="tablist" aria-label="{{ t('gallery.tabs') }}">
        {% for tab in tabs %}
        <button type="button" role="tab" id="{{ tab }}-tab" data-tab="{{ tab }}" aria-controls="{{ tab }}-panel"
          aria-selected="{{ (tab == selected_tab)|tojson }}" tabindex="{{ 0 if tab == selected_tab else -1 }}">{{ t('gallery.tab_' ~ tab) }}</button>
        {% endfor %}
      </div>
      {% if has_all_photos %}
      <button class="icon-button" type="button" data-action="open-hours" aria-label="{{ t('time.title') }}" title="{{ t('time.title') }}">{{ icon('time') }}</button>
      {% endif %}
      {% if can_download_all %}
      <button class="icon-button" type="button" data-action="open-download" aria-label="{{ t('download.title') }}" title="{{ t('download.title') }}">{{ icon('download') }}</button>
      {% endif %}
    </div>
    {% for tab in tabs %}
    <div role="tabpanel" id="{{ tab }}-panel" aria-labelledby="{{ tab }}-tab" {{ 'hidden' if tab != selected_tab }}>
      {% include 'gallery/' ~ tab ~ '_panel.html' %}
    </div>
    {% endfor %}
  </div>
  <noscript><div class="state">{{ state('alert', t('gallery.no_script_title'), t('gallery.no_script_text')) }}</div></noscript>
</main>
{% endblock %}

{% block overlays %}
  <div class="notices" role="status">
    <div class="banner" id="offline-banner" hidden>{{ icon('offline') }}<p>{{ t('gallery.offline') }}</p></div>
    <p class="toast" id="toast"></p>
  </div>
  {% include 'gallery/photo_sheets.html' %}
  {% if search_state == 'open' %}{% include 'gallery/face_sheets.html' %}{% endif %}
  {% include 'gallery/client_templates.html' %}
  <script type="application/json" id="page-data">{{ page_data.model_dump(mode='json', by_alias=true)|tojson }}</script>
{% endblock %}
