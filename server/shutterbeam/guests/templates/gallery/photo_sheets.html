{% from 'macros.html' import icon, sheet with context %}

{% call sheet('time-sheet', t('time.title')) %}
  <div class="hour-list" id="hour-list"></div>
  <p class="sheet-text" id="no-hours" hidden>{{ t('gallery.empty_text') }}</p>
{% endcall %}

{% call sheet('save-sheet', t('save.title')) %}
  <img class="save-preview" id="save-preview" alt="{{ t('save.preview') }}">
  <p class="error-text" role="alert"></p>
  <div class="stack" id="save-states" aria-live="polite">
    <p class="button" data-state="loading"><span class="spinner"></span>{{ t('save.preparing') }}</p>
    <button class="button primary" type="button" data-state="error" data-action="retry">{{ t('common.retry') }}</button>
    <div class="stack" data-state="share">
      <button class="button primary" type="button" data-action="share">{{ icon('share') }}{{ t('save.to_photos') }}</button>
      <button class="button" type="button" data-action="download">{{ icon('download') }}{{ t('save.as_file') }}</button>
    </div>
    <div class="stack" data-state="press">
      <p class="sheet-text centered">{{ t('save.press') }}</p>
      <a class="button" id="browser-link" href="{{ event_path }}">{{ icon('open') }}{{ t('save.open_browser') }}</a>
    </div>
  </div>
{% endcall %}

{% call sheet('link-sheet', t('share.title')) %}
  <label class="field">{{ t('share.label') }}<input id="link-field" type="url" readonly></label>
{% endcall %}

{% call sheet('removal-sheet', t('removal.title')) %}
  <form class="stack" id="removal-form">
    <p class="sheet-text">{{ t('removal.text') }}</p>
    <label class="field">{{ t('removal.reason') }}<textarea name="reason" rows="3" maxlength="{{ max_reason_length }}"></textarea></label>
    <p class="error-text" role="alert"></p>
    <button class="button primary">{{ t('removal.submit') }}</button>
  </form>
{% endcall %}

{% if can_download_all %}
{% call sheet('download-sheet', t('download.title')) %}
  <p class="sheet-text">{{ t('download.text') }}</p>
  <a class="button primary" href="{{ event_path }}/download" data-close>{{ icon('download') }}{{ t('download.submit') }}</a>
{% endcall %}
{% endif %}
