{% macro icon(name) -%}
  <span class="icon icon-{{ name }}"></span>
{%- endmacro %}

{# The body of a .state element. #}
{% macro state(icon_name, title, text, level=2) -%}
  <span class="state-icon">{{ icon(icon_name) }}</span>
  <h{{ level }}>{{ title }}</h{{ level }}>
  <p>{{ text }}</p>
{%- endmacro %}

{% macro sheet(id, title) -%}
  <dialog class="sheet" id="{{ id }}" aria-labelledby="{{ id }}-title">
    <div class="sheet-header">
      <h2 id="{{ id }}-title" tabindex="-1" autofocus>{{ title }}</h2>
      <button class="icon-button" type="button" data-close aria-label="{{ t('common.close') }}">{{ icon('close') }}</button>
    </div>
    <div class="sheet-body stack">{{ caller() }}</div>
  </dialog>
{%- endmacro %}

{% macro photo_grid() -%}
  <div class="new-photos" aria-live="polite">
    <button class="chip light" type="button" data-action="show-new" hidden>{{ icon('arrow-up') }}<span></span></button>
  </div>
  <div class="photo-grid"></div>
{%- endmacro %}
