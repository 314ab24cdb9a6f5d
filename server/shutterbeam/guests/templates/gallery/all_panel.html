{% from 'macros.html' import icon, photo_grid, state %}
<div class="chips" id="day-chips" role="group" aria-label="{{ t('time.days') }}" {{ 'hidden' if not has_many_days }}></div>
<div class="chips" id="hour-notice" hidden>
  <button class="chip light" type="button" data-action="clear-hour" title="{{ t('time.show_latest') }}">
    {{ icon('time') }}<span id="hour-label"></span><span class="visually-hidden">{{ t('time.show_latest') }}</span>{{ icon('close') }}
  </button>
</div>
{{ photo_grid() }}
<div class="loading-row" data-state="loading" hidden>
  <span class="spinner" role="progressbar" aria-label="{{ t('common.loading') }}"></span>
</div>
<div class="banner load-error" data-state="error" role="alert" hidden>
  {{ icon('offline') }}
  <p>{{ t('gallery.load_failed') }}</p>
  <button type="button" data-action="retry">{{ t('common.retry') }}</button>
</div>
<div class="state" data-state="empty" {{ 'hidden' if page_data.first_page.items }}>
  {{ state('images', t('gallery.empty_title'), t('gallery.empty_text')) }}
</div>
