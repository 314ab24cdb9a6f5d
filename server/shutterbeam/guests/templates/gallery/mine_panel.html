{% from 'macros.html' import icon, photo_grid, state %}
{% if search_state == 'open' %}
<div id="results" hidden>
  <div class="my-photos-header">
    <div>
      <h2 id="match-count">{{ t('gallery.tab_mine') }}</h2>
      <p class="note">{{ t('mine.live_note') }}</p>
    </div>
    <button class="icon-button" type="button" data-action="open-options" aria-label="{{ t('mine.options') }}" title="{{ t('mine.options') }}">{{ icon('more') }}</button>
  </div>
  {% include 'gallery/line_card.html' %}
  <div class="my-photos-actions">
    {% if can_download %}
    <a class="button" id="download-mine" href="{{ event_path }}/my-photos/download">{{ icon('download') }}{{ t('mine.download') }}</a>
    {% endif %}
  </div>
  <section class="candidates" id="candidates" aria-labelledby="candidates-title" hidden>
    <h2 id="candidates-title">{{ t('mine.candidates_title') }}</h2>
    <p class="note">{{ t('mine.candidates_text') }}</p>
    <ul id="candidate-list"></ul>
  </section>
</div>
{{ photo_grid() }}
<div class="state" data-state="intro" {{ 'hidden' if page_data.my_photos }}>
  {{ state('scan', t('mine.intro_title'), t('mine.intro_text' if has_all_photos else 'mine.private_text')) }}
  <button class="button {{ 'primary' if not has_all_photos }}" type="button" data-action="search">{{ icon('camera') }}{{ t('mine.start') }}</button>
</div>
<div class="state" data-state="empty" hidden>
  {{ state('images', t('mine.empty_title'), t('mine.empty_text')) }}
  <button class="button" type="button" data-action="search">{{ icon('camera') }}{{ t('mine.search_again') }}</button>
</div>
{% elif search_state == 'ended' %}
<div class="state">{{ state('time', t('mine.ended_title'), t('mine.ended_text', days=retention_days)) }}</div>
{% else %}
<div class="state">{{ state('lock', t('mine.closed_title'), t('mine.closed_text')) }}</div>
{% endif %}
