{% from 'macros.html' import icon, sheet with context %}

{% call sheet('search-sheet', t('search.title')) %}
  <div id="search-states">
    <div class="stack" data-state="form">
      <div class="selfie-frame">{{ icon('scan') }}{{ icon('person') }}</div>
      <p class="sheet-text centered" id="search-intro"></p>
      {# Change faces.service.CONSENT_VERSION together with the consent's wording. #}
      <label class="consent"><input type="checkbox" id="consent" autocomplete="off">{{ t('search.consent') }}</label>
      <p class="error-text" role="alert"></p>
      <button class="button primary" type="button" data-action="use-camera">{{ icon('camera') }}<span id="camera-label">{{ t('search.take_selfie') }}</span></button>
      <button class="button" type="button" data-action="use-library">{{ icon('images') }}{{ t('search.choose_photo') }}</button>
      <p class="note centered privacy-note">{{ t('search.privacy', date=format_date(deletion_date)) }} <a href="{{ event_path }}/privacy">{{ t('search.privacy_link') }}</a></p>
      <input type="file" id="camera-input" accept="image/*" capture="user" hidden>
      <input type="file" id="library-input" accept="image/*,.heic,.heif" hidden>
    </div>
    <div class="stack searching" data-state="searching" role="status" hidden>
      <div class="selfie-frame"><span class="spinner"></span>{{ icon('person') }}<img id="selfie-preview" alt="" hidden></div>
      <p class="sheet-text">{{ t('search.searching') }}</p>
    </div>
  </div>
{% endcall %}

{% call sheet('options-sheet', t('gallery.tab_mine')) %}
  <div class="menu">
    <button class="menu-item" type="button" data-action="search">{{ icon('camera') }}{{ t('mine.search_again') }}</button>
    <button class="menu-item" type="button" data-action="share-mine">{{ icon('link') }}{{ t('mine.link') }}</button>
    <button class="menu-item danger" type="button" data-action="confirm-deletion">{{ icon('trash') }}{{ t('mine.delete') }}</button>
  </div>
  <p class="note">{{ t('mine.link_note') }}</p>
{% endcall %}

{% call sheet('deletion-sheet', t('mine.delete_title')) %}
  <p class="sheet-text">{{ t('mine.delete_text') }}</p>
  <p class="error-text" role="alert"></p>
  <button class="button danger" type="button" data-action="delete-face-data">{{ icon('trash') }}{{ t('mine.delete') }}</button>
  <button class="button" type="button" data-close>{{ t('common.cancel') }}</button>
{% endcall %}
