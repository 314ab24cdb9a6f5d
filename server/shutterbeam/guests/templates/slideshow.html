{% extends 'event.html' %}
{% from 'macros.html' import icon with context %}

{% macro control(action, icon_name) -%}
  <button class="icon-button" type="button" id="{{ action }}-button" data-action="{{ action }}" aria-pressed="false"
    aria-label="{{ t('slideshow.' ~ action) }}" title="{{ t('slideshow.' ~ action) }}">{{ icon(icon_name) }}</button>
{%- endmacro %}

{% block styles %}
  <link rel="stylesheet" href="{{ get_asset_url('slideshow.css') }}">
  <script type="module" src="{{ get_asset_url('slideshow.js') }}"></script>
{% endblock %}

{% block body %}
<main class="slideshow" id="slideshow" hidden>
  <div class="stage" id="stage">
    <div class="waiting" id="waiting" hidden>
      {{ icon('images') }}
      <h2>{{ t('gallery.empty_title') }}</h2>
      <p>{{ t('slideshow.waiting') }}</p>
    </div>
  </div>
  <div class="panel">
    <div class="panel-title">
      <h1 id="event-name">{{ event.name }}</h1>
    </div>
    <img class="qr-code" src="{{ qr_code_url }}" alt="{{ t('slideshow.qr_code') }}">
    <p class="qr-caption" id="qr-caption"></p>
  </div>
  <div class="controls">
    <div role="status">
      <p class="connection" id="offline-notice" hidden>{{ icon('offline') }}{{ t('slideshow.offline') }}</p>
    </div>
    {{ control('pause', 'pause') }}
    {{ control('qr', 'qr-code') }}
    {{ control('fullscreen', 'fullscreen') }}
  </div>
</main>
<noscript><p class="waiting">{{ t('gallery.no_script_text') }}</p></noscript>
<template id="slide-template">
  <div class="slide"><span class="new-badge">{{ t('slideshow.new') }}</span></div>
</template>
<script type="application/json" id="page-data">{{ page_data.model_dump(mode='json', by_alias=true)|tojson }}</script>
{% endblock %}
