{% from 'macros.html' import icon %}
<section class="line-card" id="line-card" aria-labelledby="line-title" hidden>
  <span class="line-card-icon">{{ icon('chat') }}</span>
  <div aria-live="polite">
    <h2 id="line-title"></h2>
    <p class="note" id="line-text"></p>
  </div>
  <button class="line-unlink" id="line-unlink" type="button" data-action="unlink-line">{{ t('line.unlink') }}</button>
  {# On iOS, only a tapped link opens the LINE app. #}
  <a class="button line-start" id="line-start" href="{{ event_path }}/line"></a>
</section>
