{# Elements that the page's scripts clone. #}
{% from 'macros.html' import icon %}

<template id="tile-template">
  <button class="tile" type="button"><img alt="" decoding="async" fetchpriority="low"></button>
</template>

<template id="viewer-actions-template">
  <div class="viewer-actions pswp__hide-on-close">
    {% if can_download %}
    <button type="button" data-action="save">{{ icon('download') }}{{ t('viewer.save') }}</button>
    {% endif %}
    {% if has_all_photos %}
    <button type="button" data-action="share">{{ icon('link') }}{{ t('viewer.share') }}</button>
    {% endif %}
    <button type="button" data-action="reject">{{ icon('person-remove') }}{{ t('mine.reject') }}</button>
    <button type="button" data-action="request-removal">{{ icon('flag') }}{{ t('viewer.request_removal') }}</button>
  </div>
</template>

<template id="day-template">
  <button class="chip" type="button" data-action="select-day"></button>
</template>

<template id="day-hours-template">
  <div><h3 class="eyebrow"></h3><div class="menu"></div></div>
</template>

<template id="hour-template">
  <button class="menu-item hour" type="button" data-action="select-hour"><span></span><span class="hour-bar"></span><span class="note"></span></button>
</template>

<template id="candidate-template">
  <li class="candidate">
    <button class="candidate-photo" type="button" data-action="enlarge"><img alt="{{ t('mine.enlarge') }}" loading="lazy"></button>
    <button class="button" type="button" data-action="reject">{{ t('mine.reject') }}</button>
    <button class="button" type="button" data-action="confirm">{{ icon('checkmark') }}{{ t('mine.confirm') }}</button>
  </li>
</template>
